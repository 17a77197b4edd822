name: sign-model
channels:
  - conda-forge
dependencies:
  - python=3.11
  - tensorflow-cpu=2.19.1
  - keras=3.15.1
  - opencv=4.13.0
  - pillow=12.3.0
  - ruff=0.16.9
