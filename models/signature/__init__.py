"""Makes signature.tflite, which tells a new view from a shaken one."""
