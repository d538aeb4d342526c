package media_test

import (
	"bytes"
	"encoding/binary"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/database/databasetest"
	"porchlight/server/internal/media/mediatest"
)

func TestMain(m *testing.M) { databasetest.Run(m) }

// fixture is a group with the default rules, of an administrator and two members.
type fixture struct {
	*apptest.Server

	admin, sender, recipient *apptest.Client
	groupID                  uuid.UUID
	photo                    []byte
}

func startFixture(t *testing.T) fixture {
	t.Parallel()
	server := apptest.StartServer(t)
	f := fixture{
		Server:    server,
		admin:     server.CreateAdmin("Ana"),
		sender:    server.CreateMember("Ben"),
		recipient: server.CreateMember("Cleo"),
		photo:     mediatest.NewJPEG(t, 64, 48),
	}
	f.groupID = f.admin.CreateGroup("Family", f.sender, f.recipient)
	return f
}

func (f fixture) sendFile(content []byte, fields apptest.Object) api.Message {
	return f.sender.SendMedia(f.sender.UploadMedia(f.groupID, content), fields)
}

func (f fixture) newUploadRequest(content io.Reader) *http.Request {
	return f.sender.NewUploadRequest(apptest.Upload{GroupID: f.groupID, Content: content})
}

func (f fixture) getLastMessage(viewer *apptest.Client) api.Message {
	return viewer.GetPage(f.groupID, "/messages?limit=1").Messages[0]
}

func formatMediaPath(message api.Message, suffix string) string {
	return "/media/" + message.MediaID.String() + suffix
}

func getRange(client *apptest.Client, path, byteRange string) *apptest.Response {
	request := client.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Range", byteRange)
	return client.Send(request)
}

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

func padContent(content []byte, sizeBytes int64) io.Reader {
	return io.LimitReader(io.MultiReader(bytes.NewReader(content), zeroReader{}), sizeBytes)
}

// openLargeVideo returns a valid video that a second mdat box extends to sizeBytes.
func openLargeVideo(sizeBytes int64) io.Reader {
	video := mediatest.Video{MovieBoxes: mediatest.NewLocationBox()}.Encode()
	video = binary.BigEndian.AppendUint32(video, uint32(sizeBytes)-uint32(len(video)))
	return padContent(append(video, "mdat"...), sizeBytes)
}
