const { fork } = require('node:child_process');

module.exports = async function startServerOnce() {
  const child = fork(require.resolve('./serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
  const { api, door } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The test server did not start')));
  });
  // It stops by itself when this process ends.
  child.unref();
  child.channel.unref();
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: api.replace('localhost', '127.0.0.1'),
    TEST_SERVER_DOOR: door,
  });
};
