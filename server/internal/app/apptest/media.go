package apptest

import (
	"bytes"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
)

// Upload is the form of POST /media.
type Upload struct {
	GroupID   uuid.UUID
	FileName  string
	Content   io.Reader
	Thumbnail []byte
}

// NewUploadRequest returns a request that streams upload.Content, for Send.
func (c *Client) NewUploadRequest(upload Upload) *http.Request {
	t := c.server.t
	t.Helper()
	var envelope bytes.Buffer
	form := multipart.NewWriter(&envelope)
	require.NoError(t, form.WriteField("groupId", upload.GroupID.String()))
	if upload.Thumbnail != nil {
		require.NoError(t, form.WriteField("thumbnail", string(upload.Thumbnail)))
	}
	_, err := form.CreateFormFile("file", upload.FileName)
	require.NoError(t, err)
	contentOffset := envelope.Len()
	require.NoError(t, form.Close())

	request := c.NewRequest(http.MethodPost, "/media", io.MultiReader(
		bytes.NewReader(envelope.Bytes()[:contentOffset]), upload.Content, bytes.NewReader(envelope.Bytes()[contentOffset:])))
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

// PostMedia uploads content without a file name.
func (c *Client) PostMedia(groupID uuid.UUID, content []byte) *Response {
	c.server.t.Helper()
	return c.Send(c.NewUploadRequest(Upload{GroupID: groupID, Content: bytes.NewReader(content)}))
}

// UploadMedia is PostMedia for a file that must be accepted.
func (c *Client) UploadMedia(groupID uuid.UUID, content []byte) api.Media {
	c.server.t.Helper()
	return Decode[api.Media](c.PostMedia(groupID, content), http.StatusCreated)
}

// SendMedia sends uploaded in a message with the further fields.
func (c *Client) SendMedia(uploaded api.Media, fields Object) api.Message {
	c.server.t.Helper()
	message := Object{"kind": uploaded.Kind, "mediaId": uploaded.ID}
	maps.Copy(message, fields)
	return c.SendMessage(uploaded.GroupID, message)
}

// ListMediaFiles returns the names in the media directory.
func (s *Server) ListMediaFiles() []string {
	s.t.Helper()
	entries, err := os.ReadDir(s.Config.MediaDirectory)
	require.NoError(s.t, err)
	names := make([]string, len(entries))
	for index, entry := range entries {
		names[index] = entry.Name()
	}
	return names
}
