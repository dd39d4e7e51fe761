name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  version:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      - name: Compare the tag with package.json
        run: |
          expected_tag="v$(jq -r .version package.json)"
          if [ "$GITHUB_REF_NAME" != "$expected_tag" ]; then
            echo "::error::Tag $GITHUB_REF_NAME does not match $expected_tag"
            exit 1
          fi

  check:
    needs: version
    uses: ./.github/workflows/check.yml

  android:
    needs: check
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - name: Write the signing files
        working-directory: android
        env:
          KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          KEYSTORE_PROPERTIES: ${{ secrets.ANDROID_KEYSTORE_PROPERTIES }}
        run: |
          printf '%s' "${KEYSTORE_BASE64:?secret is not set}" | base64 --decode > release.keystore
          printf '%s\n' "${KEYSTORE_PROPERTIES:?secret is not set}" > keystore.properties
      - name: Build the APK and the app bundle
        working-directory: android
        run: ./gradlew :app:assembleRelease :app:bundleRelease
      - name: Delete the signing files
        if: always()
        run: rm -f android/release.keystore android/keystore.properties
      - name: Reject network, storage and exact-alarm permissions
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions \
            android/app/build/outputs/apk/release/app-release.apk > "$RUNNER_TEMP/permissions.txt"
          if grep -E 'INTERNET|EXTERNAL_STORAGE|EXACT_ALARM' "$RUNNER_TEMP/permissions.txt"; then
            echo "::error::The merged manifest contains a forbidden permission"
            exit 1
          fi
      - name: Collect the packages
        run: |
          mkdir -p build/release
          cp android/app/build/outputs/apk/release/app-release.apk "build/release/jawla-$GITHUB_REF_NAME.apk"
          cp android/app/build/outputs/bundle/release/app-release.aab "build/release/jawla-$GITHUB_REF_NAME.aab"
          cd build/release
          sha256sum jawla-* > SHA256SUMS
      - uses: actions/upload-artifact@v4
        with:
          name: android
          path: build/release

  ios:
    needs: check
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios
      - name: Build without signing
        run: >
          xcodebuild build -workspace ios/Jawla.xcworkspace -scheme Jawla
          -configuration Release -destination generic/platform=iOS
          CODE_SIGNING_ALLOWED=NO

  publish:
    needs: [android, ios]
    runs-on: ubuntu-latest
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v4
        with:
          name: android
      - name: Create a draft release
        env:
          GH_TOKEN: ${{ github.token }}
          GH_REPO: ${{ github.repository }}
        run: gh release create "$GITHUB_REF_NAME" --draft --verify-tag --generate-notes jawla-* SHA256SUMS
