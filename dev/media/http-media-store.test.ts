import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { describeMediaStore } from '@/test/support/media-store-contract';
import { LOOPBACK } from '../ports';
import { httpMediaStore } from './http-media-store';
import { mediaRoutes } from './media-routes';

let folder, server;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), 'media-'));
  server = express().use('/media', mediaRoutes(folder)).listen(0, LOOPBACK);
  await once(server, 'listening');
});

afterAll(async () => {
  server.close();
  await rm(folder, { recursive: true });
});

describeMediaStore('The file server', () => {
  const prefix = `http://${LOOPBACK}:${server.address().port}/media/`;
  return {
    store: httpMediaStore(prefix),
    prefix,
    userId: 'ada',
    deviceFile: (bytes) => URL.createObjectURL(new Blob([bytes])),
    read: (uri) => fetch(uri).then((response) => (response.ok ? response.arrayBuffer() : null)),
  };
});
