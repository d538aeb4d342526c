package media_test

import (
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
