import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';

import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { PROJECT_ID } from '../dev/tooling/project.mjs';

const CLIENTS = {
  'a signed-out client': (environment) => environment.unauthenticatedContext(),
  'the user that a document names': (environment) => environment.authenticatedContext('alice'),
  'another signed-in user': (environment) => environment.authenticatedContext('bob'),
  'a user with an admin claim': (environment) =>
    environment.authenticatedContext('carol', { admin: true }),
};

const OPERATIONS = {
  'read a document': (database) => getDoc(doc(database, 'users/alice')),
  'list a collection': (database) => getDocs(collection(database, 'users')),
  'query a collection group': (database) => getDocs(collectionGroup(database, 'places')),
  'create a nested document': (database) =>
    setDoc(doc(database, 'users/alice/places/home'), { name: 'Home' }),
  'update a document': (database) => updateDoc(doc(database, 'users/alice'), { units: 'metric' }),
  'delete a document': (database) => deleteDoc(doc(database, 'users/alice')),
  'write a paid feature': (database) =>
    setDoc(doc(database, 'entitlements/alice'), { tier: 'plus' }),
  'write a role': (database) => setDoc(doc(database, 'roles/alice'), { role: 'admin' }),
};

describe('firestore.rules', () => {
  let environment;

  before(async () => {
    setLogLevel('silent');
    const rules = await readFile(new URL('../firestore.rules', import.meta.url), 'utf8');
    environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { rules } });
    await environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), 'users/alice'), { ownerId: 'alice' }),
    );
  });

  after(() => environment.cleanup());

  for (const [clientName, createContext] of Object.entries(CLIENTS)) {
    for (const [operationName, runOperation] of Object.entries(OPERATIONS)) {
      test(`${clientName} cannot ${operationName}`, async () => {
        await assertFails(runOperation(createContext(environment).firestore()));
      });
    }
  }
});
