/** Reads the Firebase options that Expo inlines from the environment when it builds the bundle. */
export function readFirebaseOptions() {
  // The callables need no sign-in, so the project id is the only option that they use.
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim();
  if (!projectId) {
    throw new Error('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set. See .env.example.');
  }
  return { projectId };
}

/** Returns the email or web address for privacy requests, or null when none is set. */
export function readPrivacyContact() {
  return process.env.EXPO_PUBLIC_PRIVACY_CONTACT?.trim() || null;
}
