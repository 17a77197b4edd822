const tasks = new Map();

export function defineTask(name, executor) {
  tasks.set(name, executor);
}

/** Delivers an event to a task, as the system does. */
export function runTask(taskName, { data = null, error = null }) {
  return tasks.get(taskName)?.({ data, error, executionInfo: { eventId: 'event', taskName } });
}
