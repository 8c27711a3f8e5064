import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { raw, Router, static as serveFolder } from 'express';

const MEDIA_FILE = /^\/users\/[\w-]+\/[\w-]+\.jpg$/;

export function mediaRoutes(folder: string): Router {
  return Router()
    .put(MEDIA_FILE, raw({ type: () => true, limit: '10mb' }), async (request, response) => {
      const file = path.join(folder, request.path);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, request.body as Buffer);
      response.sendStatus(204);
    })
    .delete(MEDIA_FILE, async (request, response) => {
      await rm(path.join(folder, request.path), { force: true });
      response.sendStatus(204);
    })
    .use(serveFolder(folder, { immutable: true, maxAge: '1y' }));
}
