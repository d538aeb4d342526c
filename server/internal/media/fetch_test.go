package media_test

import (
	"bytes"
	"mime"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

var fetchRoutes = []string{"/stream", "/thumbnail", "/download"}

func TestStreamServesARangeWithoutDownloadAccess(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(mediatest.Video{}.Encode(), nil)

	response := getRange(f.recipient, formatMediaPath(message, "/stream"), "bytes=4-11").RequireStatus(206)

	require.Equal(t, "ftypisom", string(response.Body))
	require.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
}

func TestStreamRefusesARangePastTheEnd(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile([]byte("%PDF-1.4\n%%EOF"), nil)

	response := getRange(f.recipient, formatMediaPath(message, "/stream"), "bytes=14-")

	response.RequireError(416, "invalid_request")
	require.Equal(t, "bytes */14", response.Header.Get("Content-Range"))
}

func TestEveryFetchForbidsContentSniffing(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, nil)
	for _, route := range fetchRoutes {
		response := f.admin.Get(formatMediaPath(message, route)).RequireStatus(200)
		require.Equal(t, "nosniff", response.Header.Get("X-Content-Type-Options"), route)
	}
}

func TestDownloadIsRefusedWithoutDownloadAccess(t *testing.T) {
	f := startFixture(t)
	f.recipient.Get(formatMediaPath(f.sendFile(f.photo, nil), "/download")).RequireError(403, "download_forbidden")
}

func TestDownloadIsAllowedOnceAccessIsGranted(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, nil)

	f.admin.PutMember(f.groupID, f.recipient, apptest.Object{"canDownload": true})

	require.Equal(t, f.photo, f.recipient.Get(formatMediaPath(message, "/download")).RequireStatus(200).Body)
}

func TestDownloadKeepsTheUploadedName(t *testing.T) {
	f := startFixture(t)
	for _, fileName := range []string{"Рецепт 100% #2.pdf", `"a"; filename=b.exe.pdf`, "תעודה 50%25.pdf"} {
		uploaded := apptest.Decode[api.Media](f.sender.Send(f.sender.NewUploadRequest(apptest.Upload{
			GroupID: f.groupID, FileName: fileName, Content: bytes.NewReader(mediatest.NewPDF(1)),
		})), 201)

		response := f.admin.Get(formatMediaPath(f.sender.SendMedia(uploaded, nil), "/download")).RequireStatus(200)

		disposition, parameters, err := mime.ParseMediaType(response.Header.Get("Content-Disposition"))
		require.NoError(t, err)
		require.Equal(t, "attachment", disposition)
		require.Equal(t, map[string]string{"filename": fileName}, parameters)
	}
}

func TestPDFHasNoThumbnail(t *testing.T) {
	f := startFixture(t)
	f.recipient.Get(formatMediaPath(f.sendFile(mediatest.NewPDF(1), nil), "/thumbnail")).RequireError(404, "not_found")
}

func TestUnsentMediaIsNotFoundEvenByItsUploader(t *testing.T) {
	f := startFixture(t)
	uploaded := f.sender.UploadMedia(f.groupID, f.photo)
	for _, route := range fetchRoutes {
		f.sender.Get("/media/"+uploaded.ID.String()+route).RequireError(404, "not_found")
	}
}

func TestMediaIsNotFoundByARemovedMemberOrAnOutsideAdministrator(t *testing.T) {
	f := startFixture(t)
	message := f.sendFile(f.photo, nil)
	outsider := f.CreateAdmin("Dev")
	f.admin.RemoveMember(f.groupID, f.recipient)
	for _, route := range fetchRoutes {
		f.recipient.Get(formatMediaPath(message, route)).RequireError(404, "not_found")
		outsider.Get(formatMediaPath(message, route)).RequireError(404, "not_found")
	}
}
