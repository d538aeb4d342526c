package media_test

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

func TestUploadDescribesAPhotoFromItsBytes(t *testing.T) {
	f := startFixture(t)
	content := mediatest.EncodePNG(t, mediatest.NewQuadrantImage(64, 48))

	uploaded := apptest.Decode[api.Media](f.sender.Send(f.sender.NewUploadRequest(apptest.Upload{
		GroupID: f.groupID, FileName: "garden.pdf", Content: bytes.NewReader(content),
	})), 201)

	stored := f.recipient.Get(formatMediaPath(f.sender.SendMedia(uploaded, nil), "/stream")).Body
	require.Equal(t, api.Media{
		ID: uploaded.ID, GroupID: f.groupID, Kind: "photo", FileName: "garden.jpg", MimeType: "image/jpeg",
		SizeBytes: int64(len(stored)), Width: new(64), Height: new(48), HasThumbnail: true,
	}, uploaded)
}

func TestUploadDescribesAVideoFromItsBytes(t *testing.T) {
	f := startFixture(t)
	content := mediatest.Video{Brand: "qt  ", IsRotated: true, Milliseconds: 7_250}.Encode()

	uploaded := f.sender.UploadMedia(f.groupID, content)

	require.Equal(t, api.Media{
		ID: uploaded.ID, GroupID: f.groupID, Kind: "video", FileName: "video.mov", MimeType: "video/quicktime",
		SizeBytes: int64(len(content)), Width: new(1080), Height: new(1920), DurationSec: new(7.25),
	}, uploaded)
}

func TestUploadCountsThePagesOfAPDF(t *testing.T) {
	f := startFixture(t)
	require.Equal(t, new(4), f.sender.UploadMedia(f.groupID, mediatest.NewPDF(4)).PageCount)
}

func TestUploadAcceptsAnUnusualPDFWithoutAPageCount(t *testing.T) {
	f := startFixture(t)
	require.Nil(t, f.sender.UploadMedia(f.groupID, []byte("%PDF-1.4\n%%EOF")).PageCount)
}

func TestUploadStoresNoCoordinatesOfAPhoto(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(mediatest.NewJPEG(t, 64, 48, mediatest.NewEXIFSegment(1)), nil)

	stored := f.recipient.Get(formatMediaPath(message, "/stream")).RequireStatus(200).Body

	require.NotContains(t, string(stored), string(mediatest.EXIFLatitude))
}

func TestUploadStoresNoCoordinatesOfAVideo(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(mediatest.Video{MovieBoxes: mediatest.NewLocationBox(), HasLocationTrack: true}.Encode(), nil)

	stored := f.recipient.Get(formatMediaPath(message, "/stream")).RequireStatus(200).Body

	require.NotContains(t, string(stored), "41.1496")
}

func (f fixture) uploadVideo(thumbnail []byte) *apptest.Response {
	return f.sender.Send(f.sender.NewUploadRequest(apptest.Upload{
		GroupID: f.groupID, Content: bytes.NewReader(mediatest.Video{}.Encode()), Thumbnail: thumbnail,
	}))
}

func TestUploadStoresAVideoThumbnailWithoutMetadata(t *testing.T) {
	f := startFixture(t)
	uploaded := apptest.Decode[api.Media](f.uploadVideo(mediatest.NewJPEG(t, 64, 48, mediatest.NewEXIFSegment(1))), 201)

	response := f.recipient.Get(formatMediaPath(f.sender.SendMedia(uploaded, nil), "/thumbnail")).RequireStatus(200)

	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	require.NotContains(t, string(response.Body), "Exif")
}

func TestUploadKeepsAVideoWhoseThumbnailIsUnreadable(t *testing.T) {
	f := startFixture(t)
	require.False(t, apptest.Decode[api.Media](f.uploadVideo([]byte("<html>")), 201).HasThumbnail)
}

func TestUploadRefusesAnOversizedThumbnail(t *testing.T) {
	startFixture(t).uploadVideo(make([]byte, 4<<20+1)).RequireError(413, "media_too_large")
}

func TestUploadAcceptsAVideoOfExactly100MB(t *testing.T) {
	f := startFixture(t)
	uploaded := apptest.Decode[api.Media](f.sender.Send(f.newUploadRequest(mediatest.OpenLargeVideo(100<<20))), 201)
	require.EqualValues(t, 104_857_600, uploaded.SizeBytes)
}

func TestUploadRefusesAFileAndStoresNothing(t *testing.T) {
	for name, testCase := range map[string]struct {
		content        io.Reader
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		"video over 100 MB":    {mediatest.OpenLargeVideo(100<<20 + 1), 413, "media_too_large"},
		"PDF of 30 MB":         {mediatest.PadContent(mediatest.NewPDF(1), 30<<20), 413, "media_too_large"},
		"video over 5 minutes": {bytes.NewReader(mediatest.Video{Milliseconds: 301_000}.Encode()), 422, "media_too_long"},
		"damaged photo":        {bytes.NewReader(mediatest.NewJPEG(t, 64, 48)[:300]), 422, "media_invalid"},
		"empty file":           {strings.NewReader(""), 422, "media_invalid"},
		"HTML":                 {strings.NewReader("<html><script></script>"), 415, "media_type_unsupported"},
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			f.sender.Send(f.newUploadRequest(testCase.content)).RequireError(testCase.expectedStatus, testCase.expectedCode)
			require.Empty(t, f.ListMediaFiles())
		})
	}
}

func TestUploadRefusesAKindThatTheGroupDoesNotAllow(t *testing.T) {
	f := startFixture(t)
	f.admin.UpdateGroup(f.groupID, apptest.Object{"allowedMedia": []string{"photo"}})
	f.sender.PostMedia(f.groupID, mediatest.NewPDF(1)).RequireError(403, "media_type_forbidden")
}

func TestUploadHidesTheGroupFromANonMember(t *testing.T) {
	f := startFixture(t)
	f.CreateAdmin("Dev").PostMedia(f.groupID, f.photo).RequireError(404, "not_found")
}

func TestUploadRefusesAMalformedForm(t *testing.T) {
	f := startFixture(t)
	formatPart := func(name, value string) string {
		return "--b\r\nContent-Disposition: form-data; name=" + name + "\r\n\r\n" + value + "\r\n"
	}
	groupPart, filePart := formatPart("groupId", f.groupID.String()), formatPart("file", string(f.photo))
	for name, body := range map[string]string{
		"file before groupId": filePart + groupPart + "--b--",
		"invalid groupId":     formatPart("groupId", "family") + filePart + "--b--",
		"no file":             groupPart + "--b--",
		"no closing boundary": groupPart + filePart,
	} {
		request := f.sender.NewRequest(http.MethodPost, "/media", strings.NewReader(body))
		request.Header.Set("Content-Type", "multipart/form-data; boundary=b")

		f.sender.Send(request).RequireError(400, "invalid_request")

		require.Empty(t, f.ListMediaFiles(), name)
	}
}
