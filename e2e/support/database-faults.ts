type DatabaseFault = { mode: 'stall' | 'fail'; sqlFragment: string };

/**
 * Runs in the page, through `evaluate` or `addInitScript`. SQLite runs in a worker there, so this
 * intercepts the messages whose statement contains `sqlFragment`.
 */
export function injectDatabaseFault({ mode, sqlFragment }: DatabaseFault) {
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (message) {
    if (!message.data?.source?.includes(sqlFragment)) postMessage.call(this, message);
    else if (mode === 'fail') throw new Error(`Injected failure of ${sqlFragment}`);
  };
}
