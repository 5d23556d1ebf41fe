import os

# Otherwise importing PyThaiNLP creates ~/pythainlp-data, and fails if the home is not writable.
os.environ.setdefault("PYTHAINLP_READ_ONLY", "1")
