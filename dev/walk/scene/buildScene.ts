// Puts the room together and bakes its light: into a map for the floor, walls and
// ceiling, and into the corners of everything else. Colours stay as a screen
// shows them throughout, which spares software WebGL a conversion a pixel.
import {
  BufferAttribute,
  DataTexture,
  LinearFilter,
  LinearSRGBColorSpace,
  Color,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  Scene,
  Vector3,
} from 'three';
import {
  mergeGeometries,
  mergeVertices,
} from 'three/addons/utils/BufferGeometryUtils.js';

import { ROOM } from '../layout';
import { FLOORBOARDS, matt, WHITE_PAINT } from './finishes';
import { fittings, WALLS } from './fittings';
import { furniture } from './furniture';
import { lightAt } from './light';
import { placed, type Finish, type Part } from './parts';
import { loadSignFont } from './prints';
import { Shadows } from './Shadows';

const LIGHT_CELL_M = { floor: 0.08, wall: 0.12, ceiling: 0.25 };

const tint = ({ colour }: Finish) =>
  new Color().setHex(colour, LinearSRGBColorSpace);

function surface(
  plane: PlaneGeometry,
  finish: Finish,
  cellM: number,
  shadows: Shadows,
): Mesh {
  const { width: widthM, height: heightM } = plane.parameters;
  const { position, normal, uv } = plane.attributes;
  const corner = (index: number) =>
    new Vector3().fromBufferAttribute(position, index);
  const origin = corner(2);
  const [across, up] = [corner(3).sub(origin), corner(0).sub(origin)];
  const facing = new Vector3().fromBufferAttribute(normal, 0);

  const [columns, rows] = [widthM, heightM].map(m => Math.ceil(m / cellM));
  const cells = new Uint8Array(columns * rows * 4);
  for (let cell = 0; cell < columns * rows; cell++) {
    const point = origin
      .clone()
      .addScaledVector(across, ((cell % columns) + 0.5) / columns)
      .addScaledVector(up, (Math.floor(cell / columns) + 0.5) / rows);
    const light = lightAt(shadows, point, facing).map(share => share * 255);
    cells.set(light, cell * 4);
  }
  const lightMap = Object.assign(new DataTexture(cells, columns, rows), {
    channel: 1,
    magFilter: LinearFilter,
    minFilter: LinearFilter,
    needsUpdate: true,
  });

  plane.setAttribute('uv1', uv.clone());
  const [uRepeats, vRepeats] = [widthM, heightM].map(
    sideM => sideM / (finish.tileM ?? sideM),
  );
  for (let index = 0; index < uv.count; index++) {
    uv.setXY(index, uv.getX(index) * uRepeats, uv.getY(index) * vRepeats);
  }
  const material = new MeshBasicMaterial({
    color: tint(finish),
    map: finish.texture ?? null,
    lightMap,
    lightMapIntensity: Math.PI,
  });
  return new Mesh(plane, material);
}

function shell(shadows: Shadows): Mesh[] {
  const { widthM, lengthM, heightM } = ROOM;
  const level = (y: number, turn: number) =>
    new PlaneGeometry(lengthM, widthM)
      .rotateX(turn)
      .rotateY(Math.PI / 2)
      .translate(widthM / 2, y, lengthM / 2);
  const floor = level(0, -Math.PI / 2);
  const ceiling = level(heightM, Math.PI / 2);
  const walls = WALLS.map(wall => {
    const geometry = new PlaneGeometry(wall.lengthM, heightM);
    const finish = matt(wall.colour);
    placed(wall, [{ geometry: geometry.translate(0, heightM / 2, 0), finish }]);
    return surface(geometry, finish, LIGHT_CELL_M.wall, shadows);
  });
  return [
    surface(floor, FLOORBOARDS, LIGHT_CELL_M.floor, shadows),
    surface(ceiling, WHITE_PAINT, LIGHT_CELL_M.ceiling, shadows),
    ...walls,
  ];
}

function lit({ geometry: shape, finish }: Part, shadows: Shadows) {
  const geometry = shape.index ? shape : mergeVertices(shape);
  const { position, normal } = geometry.attributes;
  const colours = new BufferAttribute(new Float32Array(position.count * 3), 3);
  const { r, g, b } = tint(finish);
  const [point, facing] = [new Vector3(), new Vector3()];
  for (let index = 0; index < position.count; index++) {
    point.fromBufferAttribute(position, index);
    facing.fromBufferAttribute(normal, index).normalize();
    const light = finish.glows ? [1, 1, 1] : lightAt(shadows, point, facing);
    colours.setXYZ(index, r * light[0], g * light[1], b * light[2]);
  }
  return geometry.setAttribute('color', colours);
}

/** One mesh for each texture that the piece uses. */
function meshesOf(piece: Part[], shadows: Shadows): Mesh[] {
  const textures = new Set(piece.map(({ finish }) => finish.texture));
  return [...textures].map(texture => {
    const parts = piece.filter(({ finish }) => finish.texture === texture);
    return new Mesh(
      mergeGeometries(parts.map(part => lit(part, shadows))),
      new MeshBasicMaterial({ map: texture ?? null, vertexColors: true }),
    );
  });
}

export async function buildScene(): Promise<Scene> {
  await loadSignFont();
  const pieces = [...furniture(), ...fittings()];
  const shadows = new Shadows(pieces);
  return new Scene().add(
    ...pieces.flatMap(piece => meshesOf(piece, shadows)),
    ...shell(shadows),
  );
}
