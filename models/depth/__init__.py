"""Makes depth.tflite: metric depth, confidence and people from one camera frame."""
