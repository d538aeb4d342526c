package groups_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

func TestCreateAppliesDefaultsAndAddsCreator(t *testing.T) {
	family := apptest.CreateFamily(t)

	group := apptest.Decode[api.AdminGroup](family.Ana.Post("/admin/groups", object{
		"name": " Summer\n trip ", "memberIds": []uuid.UUID{family.Ben.UserID, family.Ana.UserID, family.Ben.UserID},
	}), 201)

	require.Equal(t, api.AdminGroup{
		ID: group.ID, Name: "Summer trip", PostingPolicy: "all", AllowedMedia: []api.MediaKind{"photo", "video", "pdf"},
		CreatedBy: family.Ana.UserID, CreatedAt: apptest.StartTime,
		Members: []api.GroupMember{
			{
				UserID: family.Ana.UserID, DisplayName: "Ana", Role: "admin", Status: "active",
				CanPost: true, CanDownload: true, JoinedAt: apptest.StartTime,
			},
			{UserID: family.Ben.UserID, DisplayName: "Ben", Role: "member", Status: "active", JoinedAt: apptest.StartTime},
		},
	}, group)
}

func TestCreateRefusesBlankName(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ana.Post("/admin/groups", object{"name": "  "}).RequireError(400, "invalid_request")
}

func TestCreateRefusesInvisibleName(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ana.Post("/admin/groups", object{"name": "\u200b\u200e"}).RequireError(400, "invalid_request")
}

func TestCreateWithUnknownMemberStoresNothing(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ana.Post("/admin/groups", object{"name": "Trip", "memberIds": []uuid.UUID{uuid.New()}}).RequireError(404, "not_found")

	require.Len(t, apptest.Decode[api.AdminGroupList](family.Ana.Get("/admin/groups"), 200).Groups, 1)
}

func TestUpdateKeepsOmittedFields(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.UpdateGroup(family.GroupID, object{"retentionDays": 30, "allowedMedia": []string{}})

	group := family.Ana.UpdateGroup(family.GroupID, object{"name": "Silvas"})

	require.Equal(t, new(30), group.RetentionDays)
	require.Empty(t, group.AllowedMedia)
}

func TestNullRetentionTurnsItOff(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.UpdateGroup(family.GroupID, object{"retentionDays": 30})

	family.Ana.UpdateGroup(family.GroupID, object{"retentionDays": nil})

	require.Nil(t, family.Ben.GetGroup(family.GroupID).RetentionDays)
}

func TestAuditRecordsOnlyWhatChanged(t *testing.T) {
	family := apptest.CreateFamily(t)
	update := object{"name": "Silvas", "postingPolicy": "selected", "allowedMedia": []string{"pdf", "photo", "pdf"}, "retentionDays": 7}

	for range 2 {
		family.Ana.UpdateGroup(family.GroupID, update)
		family.Ana.PutMember(family.GroupID, family.Ben, object{"canPost": true, "canDownload": true})
		family.Ana.RemoveMember(family.GroupID, family.Cleo)
	}
	family.Ben.Delete(apptest.FormatGroupPath(family.GroupID, "/membership")).RequireStatus(204)
	family.Ana.Delete("/admin/groups/" + family.GroupID.String()).RequireStatus(204)

	require.Equal(t, []string{
		"Ana group_created Family",
		"Ana member_added Ben Family",
		"Ana member_added Cleo Family",
		"Ana group_renamed Silvas Family",
		"Ana posting_policy_changed Silvas selected",
		"Ana allowed_media_changed Silvas photo,pdf",
		"Ana retention_changed Silvas 7",
		"Ana member_posting_changed Ben Silvas true",
		"Ana member_download_changed Ben Silvas true",
		"Ana member_removed Cleo Silvas",
		"Ben member_left Ben Silvas",
		"Ana group_deleted Silvas",
	}, family.Server.ListAuditSummaries())
}

func TestUpdateNotifiesMembersAndAdministrators(t *testing.T) {
	family := apptest.CreateFamily(t)
	member, administrator := family.Ben.OpenSocket(), family.Server.CreateAdmin("Dan").OpenSocket()
	outsider := family.Server.CreateMember("Eva").OpenSocket()

	family.Ana.UpdateGroup(family.GroupID, object{"name": "Silvas"})

	require.Equal(t, []string{"membership.changed"}, member.ReadPendingTypes())
	require.Equal(t, []string{"admin.changed"}, administrator.ReadPendingTypes())
	require.Empty(t, outsider.ReadPendingTypes())
}

func TestDeleteRemovesGroupAndNotifiesFormerMembers(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.SetReaction(family.Ben.SendText(family.GroupID, "bye"), "👍")
	socket := family.Ben.OpenSocket()

	family.Ana.Delete("/admin/groups/" + family.GroupID.String()).RequireStatus(204)

	require.Equal(t, family.GroupID, apptest.ReadData[api.GroupReference](socket, "membership.changed").GroupID)
	family.Ben.Get(apptest.FormatGroupPath(family.GroupID, "")).RequireError(404, "not_found")
}

// createDependentRows gives groupID one reaction, one view-once recipient and one search document.
func createDependentRows(t *testing.T, family apptest.Family, groupID uuid.UUID) {
	photo := family.Ana.UploadMedia(groupID, mediatest.NewJPEG(t, 8, 8))
	family.Ben.SetReaction(family.Ana.SendMedia(photo, object{"viewOnce": true, "text": "caption"}), "👍")
	family.Server.AdvanceClock(0)
}

func TestDeleteRemovesTheDependentRowsOfOnlyThatGroup(t *testing.T) {
	family := apptest.CreateFamily(t)
	deletedID, keptID := family.Ana.CreateGroup("Deleted", family.Ben), family.Ana.CreateGroup("Kept", family.Ben)
	createDependentRows(t, family, deletedID)
	createDependentRows(t, family, keptID)

	family.Ana.Delete("/admin/groups/" + deletedID.String()).RequireStatus(204)

	var remainingIDs []uuid.UUID
	require.NoError(t, family.Server.Pool.QueryRow(t.Context(), `SELECT ARRAY(
		SELECT message_id FROM reactions UNION ALL SELECT message_id FROM view_once_recipients
		UNION ALL SELECT message_id FROM search_documents
	)`).Scan(&remainingIDs))
	keptMessageID := family.Ana.GetGroup(keptID).LastMessage.ID
	require.Equal(t, []uuid.UUID{keptMessageID, keptMessageID, keptMessageID}, remainingIDs)
}

func TestSendsDuringGroupDeletionSucceedOrAreNotFound(t *testing.T) {
	family := apptest.CreateFamily(t)

	var writers sync.WaitGroup
	for range 20 {
		writers.Go(func() {
			require.Contains(t, []int{201, 404}, family.Ben.PostMessage(family.GroupID, object{"text": "hi"}).Status)
		})
	}
	family.Ana.Delete("/admin/groups/" + family.GroupID.String()).RequireStatus(204)
	writers.Wait()
}

func TestAdministratorManagesButCannotReadAnotherGroup(t *testing.T) {
	family := apptest.CreateFamily(t)
	outsider := family.Server.CreateAdmin("Dan")

	require.Equal(t, "Silvas", outsider.UpdateGroup(family.GroupID, object{"name": "Silvas"}).Name)
	outsider.Get(apptest.FormatGroupPath(family.GroupID, "")).RequireError(404, "not_found")
}

func TestGroupWithoutMembersStaysManageable(t *testing.T) {
	family := apptest.CreateFamily(t)
	for _, member := range []*apptest.Client{family.Ana, family.Ben, family.Cleo} {
		family.Ana.RemoveMember(family.GroupID, member)
	}

	require.Empty(t, apptest.Decode[api.AdminGroupList](family.Ana.Get("/admin/groups"), 200).Groups[0].Members)
}

func TestPutMemberKeepsOmittedPermissionAndJoinTime(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.PutMember(family.GroupID, family.Ben, object{"canDownload": true})
	family.Server.Clock.Advance(time.Hour)

	family.Ana.PutMember(family.GroupID, family.Ben, object{"canPost": true})

	require.Equal(t, api.Membership{
		GroupID: family.GroupID, UserID: family.Ben.UserID, CanPost: true, CanDownload: true, JoinedAt: apptest.StartTime,
	}, family.Ben.GetGroup(family.GroupID).Membership)
}

func TestPutMemberRefusesUnknownGroupOrUser(t *testing.T) {
	family := apptest.CreateFamily(t)

	family.Ana.Put(apptest.FormatMemberPath(uuid.New(), family.Ben.UserID), object{}).RequireError(404, "not_found")
	family.Ana.Put(apptest.FormatMemberPath(family.GroupID, uuid.New()), object{}).RequireError(404, "not_found")
}

func TestReaddedMemberGetsNewJoinTime(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.RemoveMember(family.GroupID, family.Ben)
	family.Server.Clock.Advance(time.Hour)

	require.Equal(t, apptest.StartTime.Add(time.Hour), family.Ana.PutMember(family.GroupID, family.Ben, object{}).JoinedAt)
}
