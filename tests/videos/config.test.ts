import createConfig from '../../app.config';

function createConfigWithBaseUrl(value) {
  jest.replaceProperty(process, 'env', { ...process.env, VIDEO_BASE_URL: value });
  return createConfig({ config: { name: 'Loopling' } });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  undefined,
  '',
  'videos.invalid',
  'http://videos.invalid',
  'https://videos.invalid/?key=1',
  'https://name:secret@videos.invalid',
])('the production config rejects VIDEO_BASE_URL=%s by name', value => {
  expect(() => createConfigWithBaseUrl(value)).toThrow(/^VIDEO_BASE_URL must be/);
});

test('the production config passes an HTTPS address to the app', () => {
  expect(createConfigWithBaseUrl('https://videos.invalid/v1')).toEqual({
    name: 'Loopling',
    extra: { videoBaseUrl: 'https://videos.invalid/v1' },
  });
});
