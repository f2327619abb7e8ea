"""Makes detector.tflite: DETR-ResNet-50 with our head for doors and stairs."""
