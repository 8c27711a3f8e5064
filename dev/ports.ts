export const PROJECT_ID = 'demo-highground';
export const LOOPBACK = '127.0.0.1';

const USUAL = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  files: 9199,
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof USUAL;

/** One offset moves every port, so that several stacks can run side by side. */
export function portsAt(offset: number): Ports {
  return Object.fromEntries(Object.entries(USUAL).map(([name, port]) => [name, port + offset])) as Ports;
}

/** Where the file server keeps photos. */
export function mediaPrefix(ports: Ports): string {
  return `http://${LOOPBACK}:${ports.files}/media/`;
}
