import { once } from 'node:events';
import { createServer } from 'node:http';
import handler from 'serve-handler';

/** Serves the web build on this machine only. Any path that is not a file opens the app. */
export async function serveBuild(port = 0, folder = 'dist') {
  const server = createServer((request, response) =>
    handler(request, response, {
      public: folder,
      cleanUrls: false,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(server.listen(port, 'localhost'), 'listening');
  return { url: `http://localhost:${server.address().port}`, close: () => server.close() };
}
