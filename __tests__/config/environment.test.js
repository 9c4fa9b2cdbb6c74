import { readFirebaseOptions } from '../../config/environment';

test('readFirebaseOptions returns the trimmed project id', () => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = ' demo-breezeway ';

  expect(readFirebaseOptions()).toEqual({ projectId: 'demo-breezeway' });
});

test('readFirebaseOptions names the variable when it is empty', () => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = '';

  expect(readFirebaseOptions).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set.');
});
