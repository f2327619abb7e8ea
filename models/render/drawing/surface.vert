// Places a mesh's vertices, for the camera or for the sun's shadow map.
#version 330

uniform mat4 to_world;
uniform mat4 to_clip;

layout(location = 0) in vec3 position;
layout(location = 1) in vec3 normal;
layout(location = 2) in vec2 uv;
layout(location = 3) in vec3 colour;

out vec3 world_normal;
out vec2 picture_uv;
out vec3 vertex_colour;
out float axis_depth;

void main() {
  gl_Position = to_clip * (to_world * vec4(position, 1.0));
  world_normal = mat3(to_world) * normal;
  picture_uv = uv;
  vertex_colour = colour;
  axis_depth = gl_Position.w;
}
