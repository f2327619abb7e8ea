"""Turns downloaded models, materials and panoramas into the renderer's compact pack."""
