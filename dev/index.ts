import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './panel/dev-root';

registerRootComponent(DevRoot);
