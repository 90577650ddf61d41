#!/bin/bash
# Xcode's build phase that embeds the JavaScript bundle. A debug build loads it from Metro instead.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

export PROJECT_ROOT="$SRCROOT/.."
cd "$PROJECT_ROOT"

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi

# PUSH_SERVICE chooses the entry point. An invalid value fails the build.
ENTRY_FILE="$("$NODE_BINARY" --import tsx scripts/print-entry-point.mts)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export ENTRY_FILE CLI_PATH BUNDLE_COMMAND=export:embed

package_file="$("$NODE_BINARY" --print "require.resolve('react-native/package.json')")"
"$(dirname "$package_file")/scripts/react-native-xcode.sh"
