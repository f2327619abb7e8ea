// What the rest of the app may use of the radar.
export * from './depthModelShape';
export { BEAM } from './geometry/beam';
export * from './levels';
export * from './reading';
export { spokenDistance, type WalkingView } from './walkingView';
export { CANT_SEE, SEEING_AGAIN } from './warnings/SightWatch';
export { ALERTS_OFF } from './warnings/watchOutputs';
