"""Seeded, procedural places rendered with true depth: training views and trial walks."""
