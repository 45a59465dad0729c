# Metro and the native autolinkers expect a flat node_modules.
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
  - unrs-resolver
patchedDependencies:
  expo-image-manipulator@57.0.23: patches/expo-image-manipulator@57.0.23.patch
  react-native-webview@13.16.1: patches/react-native-webview@13.16.1.patch
saveExact: true
# Any script installs first, so a bare clone needs one command.
verifyDepsBeforeRun: install
