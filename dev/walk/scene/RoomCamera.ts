// Photographs the room from where the walker stands.
import {
  toDegrees,
  toRadians,
  type DepthGrid,
  type Picture,
  type Size,
  type Vector,
} from '@forefeel/shared';
import {
  PerspectiveCamera,
  ShaderMaterial,
  Vector3,
  WebGLRenderer,
  WebGLRenderTarget,
  type Scene,
} from 'three';

import {
  FULL_SIZE,
  HORIZONTAL_FOV_DEG,
  PHONE_HEIGHT_M,
  PREVIEW_SIZE,
  SENSOR_SIZE,
} from '../lens';
import type { Stance } from '../Walker';
import { buildScene } from './buildScene';

const STRIDE_M = 1.4;
const BOB_M = 0.012;
const SWAY_DEG = 0.6;

/** Writes millimetres along the optical axis into red and green. */
const DEPTH_MATERIAL = new ShaderMaterial({
  vertexShader: `varying float metres;
    void main() {
      vec4 seen = modelViewMatrix * vec4(position, 1.0);
      metres = -seen.z;
      gl_Position = projectionMatrix * seen;
    }`,
  fragmentShader: `varying float metres;
    void main() {
      float mm = floor(metres * 1000.0 + 0.5);
      gl_FragColor = vec4(floor(mm / 256.0), mod(mm, 256.0), 0.0, 255.0) / 255.0;
    }`,
});

export interface RoomView {
  picture: Picture;
  gravity: Vector;
  sensorDepth: DepthGrid | null;
}

const target = ({ width, height }: Size, samples = 0) =>
  new WebGLRenderTarget(width, height, { samples });

function cameraAt(stance: Stance): PerspectiveCamera {
  const aspect = FULL_SIZE.width / FULL_SIZE.height;
  const tanY = Math.tan(toRadians(HORIZONTAL_FOV_DEG / 2)) / aspect;
  const verticalFovDeg = 2 * toDegrees(Math.atan(tanY));
  const camera = new PerspectiveCamera(verticalFovDeg, aspect, 0.05, 20);
  const phase = (2 * Math.PI * stance.walkedM) / STRIDE_M;
  const swayDeg = SWAY_DEG * Math.sin(phase);
  const heightM = PHONE_HEIGHT_M + BOB_M * Math.sin(2 * phase);
  camera.position.set(stance.xM, heightM, stance.zM);
  camera.rotation.set(
    toRadians(-stance.tiltDeg),
    toRadians(swayDeg - stance.headingDeg),
    toRadians(swayDeg),
    'YXZ',
  );
  return camera;
}

export class RoomCamera {
  private readonly scene = buildScene();
  private readonly previewTarget = target(PREVIEW_SIZE, 4);
  private readonly fullTarget = target(FULL_SIZE);
  private readonly sensorTarget = target(SENSOR_SIZE);
  private renderer: WebGLRenderer | undefined;

  async view(stance: Stance, hasSensor: boolean): Promise<RoomView> {
    const scene = await this.scene;
    const camera = cameraAt(stance);
    const down = new Vector3(0, -1, 0).applyQuaternion(
      camera.quaternion.clone().invert(),
    );
    return {
      picture: this.draw(scene, camera, this.previewTarget),
      gravity: { x: down.x, y: -down.y, z: -down.z },
      sensorDepth: hasSensor ? this.sense(scene, camera) : null,
    };
  }

  async fullPicture(stance: Stance): Promise<Picture> {
    return this.draw(await this.scene, cameraAt(stance), this.fullTarget);
  }

  private sense(scene: Scene, camera: PerspectiveCamera): DepthGrid {
    scene.overrideMaterial = DEPTH_MATERIAL;
    const { width, height, rgba } = this.draw(scene, camera, this.sensorTarget);
    scene.overrideMaterial = null;
    const metres = new Float32Array(width * height).map(
      (_, cell) => (rgba[cell * 4] * 256 + rgba[cell * 4 + 1]) / 1000,
    );
    return { width, height, metres };
  }

  private draw(
    scene: Scene,
    camera: PerspectiveCamera,
    into: WebGLRenderTarget,
  ): Picture {
    const { width, height } = into;
    const rowBytes = width * 4;
    const bottomUp = new Uint8Array(rowBytes * height);
    // Made here, so that a browser without WebGL rejects the call.
    this.renderer ??= new WebGLRenderer({ canvas: new OffscreenCanvas(1, 1) });
    this.renderer.setRenderTarget(into);
    this.renderer.render(scene, camera);
    this.renderer.readRenderTargetPixels(into, 0, 0, width, height, bottomUp);

    const rgba = new Uint8Array(bottomUp.length);
    for (let row = 0; row < height; row++) {
      const from = (height - 1 - row) * rowBytes;
      rgba.set(bottomUp.subarray(from, from + rowBytes), row * rowBytes);
    }
    return { width, height, rgba };
  }
}
