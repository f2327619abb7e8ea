// Records the nearest surface at each pixel, to be lit afterwards.
#version 330

uniform sampler2D picture;
uniform vec4 tint_and_repeat;
uniform vec4 finish; // Gloss, whether dyed, whether pictured, and tag + 4 * shading.

in vec3 world_normal;
in vec2 picture_uv;
in vec3 vertex_colour;
in float axis_depth;

layout(location = 0) out vec4 colour_and_code;
layout(location = 1) out vec4 normal_and_gloss;
layout(location = 2) out float depth;

void main() {
  vec4 texel = vec4(1.0);
  vec2 uv = picture_uv * tint_and_repeat.w;
  if (finish.z > 0.5) texel = texture(picture, uv);
  if (texel.a < 0.4) discard;
  if (finish.y > 0.5) {
    float around = dot(textureLod(picture, uv, 5.0).rgb, vec3(0.333));
    texel.rgb = vec3(clamp((dot(texel.rgb, vec3(0.333)) + 0.03) / (around + 0.03), 0.55, 1.25));
  }
  colour_and_code = vec4(texel.rgb * vertex_colour * tint_and_repeat.rgb, finish.w / 255.0);
  normal_and_gloss = vec4(normalize(world_normal + 1e-6) * 0.5 + 0.5, finish.x);
  depth = axis_depth;
}
