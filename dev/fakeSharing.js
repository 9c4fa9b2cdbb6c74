/** A share sheet that records each file. */
export function createFakeSharing() {
  const sharedFiles = [];

  return {
    async shareFile(file) {
      sharedFiles.push(file);
    },

    getSharedFiles: () => [...sharedFiles],
  };
}
