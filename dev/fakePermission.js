/**
 * A system permission. Like the real prompt, `requestPermission` decides only while the permission
 * is 'undetermined'; it then takes the value of `promptResponse`.
 */
export function createFakePermission({ promptResponse = 'granted' } = {}) {
  let permission = 'undetermined';
  let nextResponse = promptResponse;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = nextResponse;
      return permission;
    },
    setPermission(value) {
      permission = value;
    },
    setPromptResponse(value) {
      nextResponse = value;
    },
  };
}

/** Rejects with `error.code` 'denied' unless `fakePermission` is granted. */
export async function assertGranted(fakePermission, permissionName) {
  const permission = await fakePermission.getPermission();
  if (permission !== 'granted') {
    const message = `The ${permissionName} permission is "${permission}"; expected "granted".`;
    throw Object.assign(new Error(message), { code: 'denied' });
  }
}
