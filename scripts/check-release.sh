#!/usr/bin/env bash
# Builds the iOS and Android bundles, fails if either holds development or test code, and
# generates the native projects to check the config plugins. Needs no platform SDK.
set -euo pipefail
cd "$(dirname "$0")/.."
repository_directory=$PWD
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

# The Hermes compiler has no Linux build for Arm.
bytecode_option=''
if [ "$(uname -sm)" = 'Linux aarch64' ]; then bytecode_option=--no-bytecode; fi
npx expo export --platform ios --platform android --source-maps $bytecode_option \
  --output-dir dist/release-check >/dev/null
for platform in ios android; do
  node -e '
    const { sources } = JSON.parse(require("fs").readFileSync(process.argv[1], "utf8"));
    const ownSources = sources.filter((source) => !source.includes("node_modules/"));
    const leaked = ownSources.filter((source) => /(^|\/)(dev|test|e2e)\/|\.test\./.test(source));
    if (leaked.length > 0 || !ownSources.some((source) => source.endsWith("index.tsx"))) {
      console.error(`${process.argv[1]} is not a production bundle:`, leaked);
      process.exit(1);
    }
  ' dist/release-check/_expo/static/js/"$platform"/*.map
done
rm -rf dist/release-check

# Prebuild rewrites package.json, so it runs on a copy.
git ls-files -z --cached --others --exclude-standard -- . ':!backend' |
  xargs -0 tar -cf - | tar -xf - -C "$output_directory"
ln -s "$repository_directory/node_modules" "$output_directory/node_modules"
(cd "$output_directory" && npx expo prebuild --no-install >/dev/null)
echo 'The iOS and Android bundles and native projects are clean.'
