// jest-expo has no network, so the HTTP and socket libraries run as their Node builds.
function mockRequireForNode(packageName) {
  return process.getBuiltinModule('node:module').createRequire(__filename)(packageName);
}

jest.mock('axios', () => mockRequireForNode('axios'));
jest.mock('socket.io-client', () => mockRequireForNode('socket.io-client'));

beforeEach(() => jest.useRealTimers());
