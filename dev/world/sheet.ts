import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson';
import { createNoise2D } from 'simplex-noise';
import { offsetBy } from '@/domain/geo/point';
import type { SampleLayer } from '../seed/sample-folder';
import { Dice, nth } from './dice';
import { densify, type Xy } from './plane';

/** Open country in northern Hesse. */
const TOWN_CENTRE = { lat: 51.0866, lng: 9.1625 };

/** The paper that the town is drawn on. It is warped a little, so that straight streets come out bent. */
export class Sheet {
  private readonly features = new Map<SampleLayer, Feature[]>();
  private readonly noise = createNoise2D(new Dice(5).next);

  point(layer: SampleLayer, at: Xy, properties: GeoJsonProperties): void {
    this.add(layer, { type: 'Point', coordinates: this.project(at) }, properties);
  }

  line(layer: SampleLayer, path: Xy[], properties: GeoJsonProperties): void {
    this.add(layer, { type: 'LineString', coordinates: this.trace(path) }, properties);
  }

  area(layer: SampleLayer, corners: Xy[], properties: GeoJsonProperties): void {
    if (corners.length >= 3)
      this.add(
        layer,
        { type: 'Polygon', coordinates: [this.trace([...corners, nth(corners, 0)])] },
        properties,
      );
  }

  layer(name: SampleLayer): FeatureCollection {
    return { type: 'FeatureCollection', features: this.features.get(name) ?? [] };
  }

  private add(layer: SampleLayer, geometry: Geometry, properties: GeoJsonProperties): void {
    const { features } = this.layer(layer);
    features.push({ type: 'Feature', properties, geometry });
    this.features.set(layer, features);
  }

  private trace(path: Xy[]): Position[] {
    return densify(path, 45).map((point) => this.project(point));
  }

  private project([x, y]: Xy): Position {
    const { lat, lng } = offsetBy(
      TOWN_CENTRE,
      y + 42 * this.noise(x / 900, y / 900),
      x + 42 * this.noise(x / 900 + 9, y / 900 - 9),
    );
    return [+lng.toFixed(6), +lat.toFixed(6)];
  }
}
