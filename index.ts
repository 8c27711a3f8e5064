import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/app';
import { operatorAdapters } from './app/operator';
import { Unconfigured } from './app/unconfigured';
import { GoogleMap } from './components/map/google-map';
import type { Adapters } from './contexts/adapters';
import { config } from './services/config';
import { connect, type Connection } from './services/connection';
import { deviceLocation } from './services/location';

function releaseAdapters(connection: Connection): Adapters {
  return {
    connection,
    MapView: GoogleMap,
    location: deviceLocation,
    clock: Date,
    ...operatorAdapters(connection),
  };
}

const adapters = config.firebase && releaseAdapters(connect(config.firebase));

registerRootComponent(adapters ? () => createElement(App, { adapters }) : Unconfigured);
