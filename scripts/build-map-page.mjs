// Bundles map-page/ into map-page/build/page.json.
