const { once } = require('node:events');

/** Jest global teardown. */
module.exports = async function stopServer() {
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
};
