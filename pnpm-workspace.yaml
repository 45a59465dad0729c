# Metro and the native autolinkers expect a flat node_modules.
nodeLinker: hoisted
saveExact: true
# Any script installs first, so a bare clone needs one command.
verifyDepsBeforeRun: install
onlyBuiltDependencies:
  - esbuild
  - unrs-resolver
