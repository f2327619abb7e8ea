// Lights the recorded surfaces. Alpha carries each pixel's tag, plus 4 where depth is unknown.
#version 330

const int GLOWING = 1, WINDOW = 2, BACKDROP = 3;
const int SHADE_TAPS = 8, SHADOW_TAPS = 5, MIRROR_STEPS = 7, LAMPS = 3;
const float TAU = 6.2831853, GOLDEN_ANGLE = 2.3999632;
const mat2 NEXT_TAP = mat2(cos(GOLDEN_ANGLE), sin(GOLDEN_ANGLE), -sin(GOLDEN_ANGLE), cos(GOLDEN_ANGLE));

uniform sampler2D colours, normals, depths, shadow_map, panorama;
uniform mat4 camera_to_world, world_to_sun;
uniform vec2 half_tangents;
uniform vec3 towards_sun, sun, from_above, from_below, brighter_side;
uniform vec4 lamps[LAMPS];
uniform float panorama_turn, panorama_gain, shadow_blur_m, shadow_reach_m, shadow_strength, realism;
uniform bool panorama_is_near, has_sky;

in vec2 screen;
out vec4 result;

vec4 pixel_of(sampler2D image, vec2 at) {
  return texelFetch(image, ivec2(clamp(at, 0.0, 0.9999) * textureSize(image, 0)), 0);
}

float hash(vec2 at) {
  vec3 mixed = fract(at.xyx * 0.1031);
  mixed += dot(mixed, mixed.yzx + 33.33);
  return fract((mixed.x + mixed.y) * mixed.z);
}

float blotches(vec2 at) {
  vec2 cell = floor(at), part = smoothstep(0.0, 1.0, at - cell);
  float upper = mix(hash(cell), hash(cell + vec2(1, 0)), part.x);
  float lower = mix(hash(cell + vec2(0, 1)), hash(cell + 1.0), part.x);
  return mix(upper, lower, part.y) - 0.5;
}

vec3 ray_through(vec2 at) {
  return vec3((at * 2.0 - 1.0) * half_tangents, 1.0);
}

vec3 surroundings(vec3 direction) {
  vec2 at = vec2(panorama_turn - atan(direction.x, direction.z) / TAU, acos(clamp(direction.y, -1.0, 1.0)) * 2.0 / TAU);
  vec3 code = textureLod(panorama, at, 0.0).rgb;
  vec3 squeezed = min(code * code, 0.98);
  return squeezed / (1.0 - squeezed);
}

// How much of the surroundings a point sees past its neighbours in the picture.
float openness(vec3 point, vec3 normal, vec2 tap) {
  float hidden = 0.0;
  vec2 reach = min(0.45 / point.z, 0.4) / half_tangents * 0.5;
  for (int index = 0; index < SHADE_TAPS; index++) {
    float share = (float(index) + 0.7) / float(SHADE_TAPS);
    vec2 size = vec2(textureSize(depths, 0));
    vec2 at = (floor(clamp(screen + tap * reach * share * share, 0.0, 0.9999) * size) + 0.5) / size;
    vec3 towards = ray_through(at) * pixel_of(depths, at).r - point;
    float apart = length(towards) + 1e-3;
    hidden += max(0.0, dot(towards, normal) / apart - 0.1) * clamp(1.5 - apart * 1.6, 0.0, 1.0);
    tap = NEXT_TAP * tap;
  }
  return max(0.15, 1.0 - 1.9 * realism * hidden / float(SHADE_TAPS));
}

float sunlit(vec3 world, vec3 normal, vec2 tap) {
  vec3 lifted = world + normal * (shadow_blur_m + shadow_reach_m * 0.002);
  vec3 at = (world_to_sun * vec4(lifted, 1.0)).xyz * 0.5 + 0.5;
  float shaded = 0.0;
  for (int index = 0; index < SHADOW_TAPS; index++) {
    float reach = sqrt((float(index) + 0.5) / float(SHADOW_TAPS)) * shadow_blur_m / shadow_reach_m;
    shaded += float(pixel_of(shadow_map, at.xy + tap * reach * 0.5).r < at.z - 0.0002);
    tap = NEXT_TAP * tap;
  }
  float on_map = clamp((0.5 - max(abs(at.x - 0.5), abs(at.y - 0.5))) * 20.0, 0.0, 1.0);
  return 1.0 - shadow_strength * on_map * shaded / float(SHADOW_TAPS);
}

// What a polished floor mirrors, found by stepping through the picture.
vec3 mirrored(vec3 point, vec3 direction, int steps, float jitter, vec3 otherwise) {
  vec2 hit = vec2(-1.0);
  float along = 9.0 * (1.0 + jitter);
  for (int index = 0; index < steps; index++) {
    along *= 0.5;
    vec3 probe = point + direction * along;
    vec2 at = probe.xy / max(probe.z, 0.01) / half_tangents * 0.5 + 0.5;
    float behind = probe.z - pixel_of(depths, at).r;
    if (behind > 0.0 && behind < along * 0.7) hit = max(at, 0.0);
  }
  vec4 seen = pixel_of(colours, hit);
  vec3 light = seen.a > 3.5 / 255.0 ? vec3(4.0) : from_above + 0.4 * sun;
  return hit.x < 0.0 ? otherwise : seen.rgb * seen.rgb * light;
}

vec3 direct_light(vec3 albedo, float gloss, vec3 normal, vec3 bounce, vec3 towards) {
  float sharpness = 6.0 + 90.0 * gloss * gloss;
  float highlight = 1.0 / (1.0 + sharpness * (1.0 - dot(bounce, towards)));
  return (albedo + gloss * highlight * highlight * 0.6) * max(dot(normal, towards), 0.0);
}

void main() {
  vec4 recorded = pixel_of(colours, screen), facing = pixel_of(normals, screen);
  int code = int(recorded.a * 255.0 + 0.5), shading = code >> 2;
  float depth = pixel_of(depths, screen).r, gloss = facing.a;
  bool is_empty = depth == 0.0;

  mat3 turn = mat3(camera_to_world);
  vec3 point = ray_through(screen) * max(depth, 0.01);
  vec3 world = (camera_to_world * vec4(point, 1.0)).xyz;
  vec3 sight = normalize(turn * point), normal = normalize(facing.xyz * 2.0 - 1.0);
  if (dot(normal, sight) > 0.15) normal = -normal;
  vec3 bounce = reflect(sight, normal);
  vec3 beyond = surroundings(is_empty || shading >= WINDOW ? sight : bounce);

  float jitter = fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715))));
  vec2 tap = vec2(cos(jitter * TAU), sin(jitter * TAU));
  float open = openness(point, normal * turn, tap), in_sun = sunlit(world, normal, tap);

  vec2 across = abs(normal.y) > 0.7 ? world.xz : vec2(world.x + world.z, world.y);
  float dirt = 0.22 * blotches(across * 0.9) + 0.07 * blotches(across * 130.0) / (1.0 + depth * depth);
  vec3 albedo = recorded.rgb * recorded.rgb * (1.0 + realism * dirt);

  vec3 ambient = mix(from_below, from_above, normal.y * 0.5 + 0.5) * (1.0 + dot(normal, brighter_side));
  vec3 light = albedo * ambient * open;
  light += sun * in_sun * direct_light(albedo, gloss, normal, bounce, towards_sun);
  for (int index = 0; index < LAMPS; index++) {
    vec3 towards = lamps[index].xyz - world;
    float power = lamps[index].w * open / (1.0 + dot(towards, towards));
    light += power * direct_light(albedo, gloss, normal, bounce, normalize(towards));
  }

  vec3 reflection = mix(ambient * 0.6, min(beyond, 4.0), smoothstep(0.5, 1.0, gloss));
  int steps = normal.y > 0.95 && gloss > 0.3 ? MIRROR_STEPS : 0;
  if (steps > 0) reflection = mirrored(point, bounce * turn, steps, jitter, ambient * 0.7);
  float grazing = 1.0 - abs(dot(normal, sight));
  light = mix(light, reflection, realism * gloss * (0.07 + 0.7 * grazing * grazing * grazing));

  if (shading == GLOWING) light = albedo * 4.0;
  if (shading == WINDOW || is_empty) light = beyond * panorama_gain;
  if (shading == BACKDROP) {
    float sun_share = sun.g * towards_sun.y / (sun.g * towards_sun.y + from_above.g);
    light = beyond * panorama_gain * open * (1.0 - sun_share * (1.0 - in_sun));
  }

  bool is_sky = has_sky && sight.y > 0.1 && beyond.b > max(0.7, beyond.r * 1.1);
  bool is_near_ground = has_sky && sight.y < -0.33 || sight.y < -0.6;
  bool is_unknown = panorama_is_near && (is_empty && !is_sky || shading == BACKDROP && !is_near_ground);
  vec3 squeezed = sqrt(light / (1.0 + light)) + (jitter - 0.5) / 255.0;
  result = vec4(squeezed, float((code & 3) + 4 * int(is_unknown)) / 255.0);
}
