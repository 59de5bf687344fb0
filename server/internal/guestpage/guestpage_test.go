package guestpage_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/guestpage"
)

var bundle = guestpage.NewBundle(fstest.MapFS{
	".gitkeep":              {},
	"index.html":            {Data: []byte("<!doctype html>")},
	"assets/app-1a2b.js":    {Data: []byte("plain")},
	"assets/app-1a2b.js.gz": {Data: []byte("compressed")},
})

func requestAsset(path, acceptEncoding string) (response *httptest.ResponseRecorder, isFound bool) {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", acceptEncoding)
	response = httptest.NewRecorder()
	return response, bundle.ServeAsset(response, request)
}

func TestServePageSetsContentSecurityPolicyAndRevalidates(t *testing.T) {
	response := httptest.NewRecorder()

	bundle.ServePage(response, httptest.NewRequest(http.MethodGet, "http://party.test/r/K7MQ4X", nil))

	require.Equal(t, "<!doctype html>", response.Body.String())
	require.Equal(t, "no-cache", response.Header().Get("Cache-Control"))
	require.Contains(t, response.Header().Get("Content-Security-Policy"), "default-src 'self';")
	require.Contains(t, response.Header().Get("Content-Security-Policy"), "wss://party.test;")
}

func TestServePageNamesTheBuildCommandWhenBundleIsMissing(t *testing.T) {
	response := httptest.NewRecorder()

	guestpage.NewBundle(fstest.MapFS{}).ServePage(response, httptest.NewRequest(http.MethodGet, "/", nil))

	require.Equal(t, http.StatusServiceUnavailable, response.Code)
	require.Contains(t, response.Body.String(), "npm run build")
}

func TestServeAssetSendsPrecompressedCopyWithLongCacheLifetime(t *testing.T) {
	response, _ := requestAsset("/assets/app-1a2b.js", "br, gzip;q=0.8")

	require.Equal(t, "compressed", response.Body.String())
	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	require.Equal(t, "Accept-Encoding", response.Header().Get("Vary"))
	require.Contains(t, response.Header().Get("Content-Type"), "text/javascript")
	require.Equal(t, "public, max-age=31536000, immutable", response.Header().Get("Cache-Control"))
}

func TestServeAssetSendsPlainCopyUnlessGzipIsAccepted(t *testing.T) {
	for _, acceptEncoding := range []string{"", "br", "gzip;q=0"} {
		response, _ := requestAsset("/assets/app-1a2b.js", acceptEncoding)

		require.Equal(t, "plain", response.Body.String())
		require.Empty(t, response.Header().Get("Content-Encoding"))
	}
}

func TestServeAssetFindsNoDirectoryHiddenFileOrParentPath(t *testing.T) {
	for _, path := range []string{"/assets", "/assets/", "/.gitkeep", "/assets/../index.html", "/assets/old.js"} {
		_, isFound := requestAsset(path, "gzip")

		require.False(t, isFound, path)
	}
}
