import { readServerAddress } from './server-address';
import { serversOf } from './servers';

test.each([
  ['  ', ''],
  ['192.168.1.20:8002', 'http://192.168.1.20:8002'],
  [' HTTP:// 10.0.0.2 : 8002 / ', 'http://10.0.0.2:8002'],
  ['http:/10.0.0.2', 'http://10.0.0.2'],
  ['https//maps.example.org', 'https://maps.example.org'],
  ['172.31.0.1', 'http://172.31.0.1'],
  ['Garage.local:8002/route', 'http://garage.local:8002'],
  ['localhost:8002/api/', 'http://localhost:8002'],
  ['[::1]:8002', 'http://[::1]:8002'],
  ['[fd12::1]', 'http://[fd12::1]'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['Maps.Example.org', 'https://maps.example.org'],
  ['example.org:80/Valhalla/', 'https://example.org:80/Valhalla'],
  ['172.32.0.1', 'https://172.32.0.1'],
])('takes %j for %j', (typed, url) => {
  expect(readServerAddress(typed)).toEqual({ url });
  expect(readServerAddress(url)).toEqual({ url });
});

test.each([
  ['http://maps.example.org', 'Use https://'],
  ['http://203.0.113.7', 'Use https://'],
  ['http://10.0.0.1.example.org', 'Use https://'],
  ['http://garage.local.example.org', 'Use https://'],
  ['http://[2001:db8::1]', 'Use https://'],
  ['http://10.0.0.1@example.org', 'Leave out the user name'],
  ['example.org/?key=1', 'Leave out'],
  ['ftp://10.0.0.1', 'must start with'],
  ['192,168,1,20:8002', 'Enter an address'],
  ['192.168.1:8002', 'Enter an address'],
  ['192.168.001.020', 'Enter an address'],
  ['my server', 'Enter an address'],
  ['10.0.0.1:99999', 'Enter an address'],
  ['https://', 'Enter an address'],
])('refuses %j', (typed, words) => {
  expect(readServerAddress(typed)).toEqual({ problem: expect.stringContaining(words) });
});

test('there is no server unless the driver or the builder names one, and the driver comes first', () => {
  const none = { routingUrl: '', searchUrl: '' };
  delete process.env.EXPO_PUBLIC_ROUTING_URL;
  expect(serversOf(none)).toEqual(none);
  process.env.EXPO_PUBLIC_ROUTING_URL = 'built.example.org';
  expect(serversOf(none).routingUrl).toBe('built.example.org');
  expect(serversOf({ ...none, routingUrl: 'own.example.org' }).routingUrl).toBe('own.example.org');
  delete process.env.EXPO_PUBLIC_ROUTING_URL;
});
