"""Draws scenes with OpenGL, on any EGL driver and without a display."""
