// Lets the sun through the gaps between leaves.
#version 330

uniform sampler2D picture;

in vec2 picture_uv;

void main() {
  if (textureLod(picture, picture_uv, 0.0).a < 0.4) discard;
}
