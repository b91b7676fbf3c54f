const { fork } = require('node:child_process');
const path = require('node:path');

/** Jest global setup. The server needs its own process, because the presets resolve packages for React Native. */
module.exports = async function startServer() {
  const serverProcess = fork(path.join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = serverProcess;
  const fixtures = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The test server exited with code ${exitCode}.`)),
    );
  });
  process.env.TEST_SERVER_FIXTURES = JSON.stringify(fixtures);
};
