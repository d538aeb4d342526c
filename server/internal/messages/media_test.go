package messages_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

func uploadPhoto(t *testing.T, uploader *apptest.Client, groupID uuid.UUID) api.Media {
	t.Helper()
	return uploader.UploadMedia(groupID, mediatest.NewJPEG(t, 64, 48))
}

func TestSendAttachesUploadedMedia(t *testing.T) {
	family := apptest.CreateFamily(t)
	photo := uploadPhoto(t, family.Ben, family.GroupID)
	socket := family.Cleo.OpenSocket()

	message := family.Ben.SendMedia(photo, object{"text": " "})

	require.Equal(t, &photo, message.Media)
	require.Nil(t, message.Text)
	require.Equal(t, message, socket.ReadMessage("message.new"))
}

func TestRetriedMediaSendReturnsFirstMessage(t *testing.T) {
	family := apptest.CreateFamily(t)
	photo := uploadPhoto(t, family.Ben, family.GroupID)
	first := family.Ben.SendMedia(photo, nil)

	require.Equal(t, first, family.Ben.SendMedia(photo, object{"clientId": first.ClientID}))
}

func TestSendRefusesMediaThatIsNotTheSendersUnsentUploadToTheGroup(t *testing.T) {
	family := apptest.CreateFamily(t)
	for name, mediaID := range map[string]uuid.UUID{
		"unknown":          uuid.New(),
		"another uploader": uploadPhoto(t, family.Cleo, family.GroupID).ID,
		"another group":    uploadPhoto(t, family.Ben, family.Ana.CreateGroup("Cousins", family.Ben)).ID,
		"already sent":     *family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), nil).MediaID,
	} {
		refusal := apptest.Decode[api.Error](family.Ben.PostMessage(family.GroupID, object{"kind": "photo", "mediaId": mediaID}), 422)

		require.Equal(t, api.ErrorCodeMediaUnavailable, refusal.Code, name)
	}
	require.EqualValues(t, 1, family.Ben.GetGroup(family.GroupID).Revision)
}

func TestSendRefusesExpiredUpload(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.UpdateGroup(family.GroupID, object{"retentionDays": 1})
	photo := uploadPhoto(t, family.Ben, family.GroupID)
	family.Server.Clock.Advance(24 * time.Hour)

	family.Ben.PostMessage(family.GroupID, object{"kind": "photo", "mediaId": photo.ID}).RequireError(422, "media_unavailable")
}

func TestSendRefusesKindThatDiffersFromTheUpload(t *testing.T) {
	family := apptest.CreateFamily(t)
	photo := uploadPhoto(t, family.Ben, family.GroupID)

	family.Ben.PostMessage(family.GroupID, object{"kind": "pdf", "mediaId": photo.ID}).RequireError(400, "invalid_request")
}

func TestSendChecksTheCurrentAllowedMedia(t *testing.T) {
	family := apptest.CreateFamily(t)
	photo := uploadPhoto(t, family.Ben, family.GroupID)
	family.Ana.UpdateGroup(family.GroupID, object{"allowedMedia": []string{"pdf"}})

	family.Ben.PostMessage(family.GroupID, object{"kind": "photo", "mediaId": photo.ID}).RequireError(403, "media_type_forbidden")
}

func TestBlankEditRemovesCaption(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), object{"text": "caption"})

	require.Nil(t, apptest.Decode[api.Message](family.Ben.EditMessage(message, ""), 200).Text)
}

func TestViewOnceEventDependsOnViewer(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), object{"viewOnce": true})
	dan := family.Server.CreateMember("Dan")
	family.Ana.PutMember(family.GroupID, dan, object{})
	sockets := map[api.ViewOnceState]*apptest.Socket{
		"sent": family.Ben.OpenSocket(), "opened": family.Cleo.OpenSocket(), "unopened": family.Ana.OpenSocket(), "unavailable": dan.OpenSocket(),
	}
	expectedCounts := map[api.ViewOnceState]*int{"sent": new(1)}

	family.Cleo.Get(fmt.Sprintf("/media/%s/stream?leaseId=%s", message.MediaID, uuid.New())).RequireStatus(200)

	for expectedState, socket := range sockets {
		updated := socket.ReadMessage("message.updated")
		require.Equal(t, expectedState, *updated.ViewOnceState)
		require.Equal(t, expectedCounts[expectedState], updated.OpenedCount)
	}
}

func TestGallerySectionsPageNewestFirst(t *testing.T) {
	family := apptest.CreateFamily(t)
	for _, caption := range []string{"photo 1", "photo 2", "photo 3"} {
		family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), object{"text": caption})
	}
	family.Ben.SendMedia(family.Ben.UploadMedia(family.GroupID, mediatest.NewPDF(1)), object{"text": "document"})
	family.Ben.SendText(family.GroupID, "text")

	for query, expectedTexts := range map[string][]string{
		"section=visual&limit=2":          {"photo 3", "photo 2"},
		"section=visual&beforeSequence=2": {"photo 1"},
		"section=documents":               {"document"},
	} {
		require.Equal(t, expectedTexts, apptest.ListTexts(family.Cleo.GetPage(family.GroupID, "/gallery?"+query).Messages), query)
	}
}

func TestGalleryOmitsViewOnceDeletedAndExpiredMedia(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), object{"text": "kept"})
	family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), object{"text": "view-once", "viewOnce": true})
	family.Ben.DeleteMessage(family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), nil))
	family.Ana.UpdateGroup(family.GroupID, object{"retentionDays": 1})
	family.Ben.SendMedia(uploadPhoto(t, family.Ben, family.GroupID), object{"text": "expired"})

	family.Server.Clock.Advance(24 * time.Hour)

	require.Equal(t, []string{"kept"}, apptest.ListTexts(family.Cleo.GetPage(family.GroupID, "/gallery?section=visual").Messages))
}
