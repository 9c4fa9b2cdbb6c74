// expo-task-manager: a registration outlives the app's process, and a definition does not.
let executorsByName;
let optionsByName;

beforeEach(() => {
  executorsByName = new Map();
  optionsByName = new Map();
});

export function defineTask(taskName, executeTask) {
  executorsByName.set(taskName, executeTask);
}

export const taskControls = {
  resetProcess: () => executorsByName.clear(),
  listDefinedNames: () => [...executorsByName.keys()],
  getOptions: (taskName) => optionsByName.get(taskName),
  registerTask: (taskName, options) => optionsByName.set(taskName, options),
  unregisterTask(taskName) {
    if (!optionsByName.delete(taskName)) throw new Error(`Task "${taskName}" is not registered.`);
  },
  /** Resolves to the task's result, or to null when it is not registered. */
  runTask: async (taskName, data) =>
    optionsByName.has(taskName) ? executorsByName.get(taskName)({ data, error: null }) : null,
};
