"""The Tablemate server."""

import os

# The onnxruntime wheel uploads usage events unless this is set before the library initializes.
os.environ.setdefault("ORT_DISABLE_TELEMETRY", "1")
