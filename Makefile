PNPM := npx -y pnpm@10.34.11
export PATH := $(CURDIR)/node_modules/.bin:$(PATH)
export EXPO_OFFLINE := 1
export EXPO_NO_TELEMETRY := 1

sources = $(shell find $(1) -name node_modules -prune -o -name vendor -prune -o -name '.*' -prune \
	-o -type f ! -name '*.test.*' -print)
INSTALLED := node_modules/.modules.yaml
MOBILE := cd apps/mobile &&
# On two cores Metro would use one.
EXPORT := node_modules/.bin/expo export --max-workers $(shell node -p 'String(Math.min(4, os.availableParallelism()))')

.PHONY: start build install test lint unit native browser e2e package bench fixtures

start: build
	node dist/glider.mjs serve

install: $(INSTALLED)

build: dist/glider.mjs dist/web/index.html

test: lint unit native e2e package

lint: $(INSTALLED)
	biome ci --error-on-warnings .
	tsc
	tsc -p apps/mobile
	knip

unit: $(INSTALLED) dist/glider.mjs
	scripts/withPostgres.sh vitest run

native: $(INSTALLED)
	$(MOBILE) node_modules/.bin/jest --maxWorkers=100%
	$(MOBILE) $(EXPORT) --platform ios --platform android \
		--output-dir dist $(if $(filter aarch64,$(shell uname -m)),--no-bytecode)

browser: $(INSTALLED)
	scripts/installBrowser.sh

e2e: build browser
	cd e2e && node_modules/.bin/playwright test

package: build
	tsx scripts/tryPackage.ts

# Run once for each release.
fixtures: build browser
	scripts/withPostgres.sh tsx e2e/makeFixtures.ts

bench: build browser
	scripts/withPostgres.sh tsx bench/run.ts $(SUITES)

$(INSTALLED): pnpm-lock.yaml
	$(PNPM) install --frozen-lockfile --config.confirm-modules-purge=false
	touch $@

dist/glider.mjs: $(INSTALLED) scripts/buildCommand.ts $(call sources,apps/backend apps/cli infra packages)
	tsx scripts/buildCommand.ts

dist/web/index.html: $(INSTALLED) scripts/finishWeb.ts $(call sources,apps/mobile/src apps/mobile/assets packages) \
		$(wildcard apps/mobile/*.* apps/mobile/public/*.*)
	$(MOBILE) $(EXPORT) --platform web --output-dir .expo/web
	tsx scripts/finishWeb.ts
