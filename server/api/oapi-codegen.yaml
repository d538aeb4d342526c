package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Socket frames belong to no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
