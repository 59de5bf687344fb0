// Package guestpage serves the bundle that Vite builds from apps/guest.
package guestpage

import (
	"embed"
	"fmt"
	"io/fs"
	"mime"
	"net/http"
	"path"
	"strconv"
	"strings"
)

const (
	indexFileName = "index.html"
	// The names of the files in this directory contain a hash of their content.
	hashedAssetPrefix = "assets/"
	// Safari before 15.4 does not match a WebSocket URL against 'self'.
	contentSecurityPolicyFormat = "default-src 'self'; img-src 'self' data:; connect-src 'self' ws://%[1]s wss://%[1]s; " +
		"object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

//go:embed all:dist
var embeddedFiles embed.FS

// GetEmbeddedFiles returns the bundle that was in dist when the binary was compiled.
func GetEmbeddedFiles() (fs.FS, error) {
	return fs.Sub(embeddedFiles, "dist")
}

// Bundle serves the files of one build.
type Bundle struct {
	files fs.FS
}

// NewBundle returns a Bundle that reads files on each request.
func NewBundle(files fs.FS) *Bundle {
	return &Bundle{files: files}
}

// ServePage responds with the single HTML page, which selects its view from the URL.
func (b *Bundle) ServePage(w http.ResponseWriter, r *http.Request) {
	if !b.serveFile(w, r, indexFileName) {
		http.Error(w, "The guest page is not built. Run `npm run build`.", http.StatusServiceUnavailable)
	}
}

// ServeAsset responds with the file at the request's path, and reports whether there is one.
func (b *Bundle) ServeAsset(w http.ResponseWriter, r *http.Request) bool {
	name := strings.TrimPrefix(r.URL.Path, "/")
	isRead := r.Method == http.MethodGet || r.Method == http.MethodHead
	return isRead && !strings.HasPrefix(path.Base(name), ".") && b.serveFile(w, r, name)
}

func (b *Bundle) serveFile(w http.ResponseWriter, r *http.Request, name string) bool {
	content, encoding, err := b.readFile(name, isGzipAccepted(r))
	if err != nil {
		return false
	}
	header := w.Header()
	if contentType := mime.TypeByExtension(path.Ext(name)); contentType != "" {
		header.Set("Content-Type", contentType)
	}
	if encoding != "" {
		header.Set("Content-Encoding", encoding)
	}
	header.Set("Cache-Control", "no-cache")
	if strings.HasPrefix(name, hashedAssetPrefix) {
		header.Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	header.Set("Content-Length", strconv.Itoa(len(content)))
	header.Set("Content-Security-Policy", fmt.Sprintf(contentSecurityPolicyFormat, r.Host))
	header.Add("Vary", "Accept-Encoding")
	w.WriteHeader(http.StatusOK)
	// A write fails only if the client has disconnected.
	_, _ = w.Write(content)
	return true
}

// readFile prefers the precompressed copy, which the build writes for text files only.
func (b *Bundle) readFile(name string, isGzipAccepted bool) (content []byte, encoding string, err error) {
	if isGzipAccepted {
		if content, err = fs.ReadFile(b.files, name+".gz"); err == nil {
			return content, "gzip", nil
		}
	}
	content, err = fs.ReadFile(b.files, name)
	return content, "", err
}

func isGzipAccepted(r *http.Request) bool {
	for entry := range strings.SplitSeq(r.Header.Get("Accept-Encoding"), ",") {
		if coding, parameters, err := mime.ParseMediaType(entry); err == nil && coding == "gzip" {
			weight, err := strconv.ParseFloat(parameters["q"], 64)
			return err != nil || weight > 0
		}
	}
	return false
}
