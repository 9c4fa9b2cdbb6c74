rules_version = '2';

// Breezeway stores no documents: planning data stays on the device, and the entitlement comes from
// store billing. No client may read or write anything, so none can grant a paid feature or a role.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
