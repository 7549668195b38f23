export const VIDEO_SERVER_PORT = 8090;
