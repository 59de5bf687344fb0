package faults_test

import (
	"bytes"
	"errors"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/test/cluster"
)

// uploadArtwork stores a cover for track as the host does, and returns the image.
func (p *party) uploadArtwork(instance *cluster.Instance, track protocol.Track) []byte {
	p.t.Helper()
	var cover, body bytes.Buffer
	require.NoError(p.t, png.Encode(&cover, image.NewGray(image.Rect(0, 0, 8, 8))))
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("image", "cover")
	require.NoError(p.t, err)
	_, err = part.Write(cover.Bytes())
	require.NoError(p.t, errors.Join(err, form.Close()))

	request, err := http.NewRequestWithContext(p.t.Context(), http.MethodPut, instance.URL+track.ArtworkURL, &body)
	require.NoError(p.t, err)
	request.Header.Set("Content-Type", form.FormDataContentType())
	_, err = instance.SendRequest(request, p.host.token)
	require.NoError(p.t, err)
	return cover.Bytes()
}

func TestArtworkMissIsServedByAHostOnAnotherInstance(t *testing.T) {
	t.Parallel()
	p, hostInstance, otherInstance := startSplitParty(t)
	track := p.queueTrack()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, otherInstance.URL+track.ArtworkURL, nil)
	require.NoError(t, err)
	var actual []byte
	downloadErrors := make(chan error, 1)
	go func() {
		var err error
		actual, err = otherInstance.SendRequest(request, "")
		downloadErrors <- err
	}()

	p.host.WaitForEvent("artworkRequest")
	expected := p.uploadArtwork(hostInstance, track)

	require.NoError(t, <-downloadErrors)
	assert.Equal(t, expected, actual)
}
