package search_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func requestSearch(client *apptest.Client, parameters url.Values) *apptest.Response {
	return client.Get("/messages/search?" + parameters.Encode())
}

func findTexts(client *apptest.Client, query string) []string {
	return apptest.ListTexts(apptest.Decode[api.SearchPage](requestSearch(client, url.Values{"query": {query}}), 200).Messages)
}

func TestSearchMatchesPartsOfWordsInAnyScript(t *testing.T) {
	family := apptest.CreateFamily(t)
	queriesByText := map[string][]string{
		"Crème BRÛLÉE":       {"creme", "rûl", "BRULEE", " brulee  crÈme ", "cre\u0300me"},
		"Straße in Łódź":     {"STRASSE", "lodz", "z"},
		"ЁЛКА дома":          {"елк", "Д"},
		"Καλημέρα ΚΌΣΜΟΣ":    {"μερα", "κοσμος"},
		"明天全家一起吃饺子":          {"饺", "全家", "一起吃饺"},
		"ｶﾞｰﾃﾞﾝ":             {"ガー"},
		"가족 여행":              {"족", "여행"},
		"שָׁלוֹם":            {"שלום"},
		"مَرْحَبًا":          {"مرحبا"},
		"İNCİR, DİYARBAKIR":  {"incir", "İncir", "diyarbakır"},
		"пʼять":              {"п'ять", "п’ять"},
		"ג׳ירפה בחו״ל":       {"ג'ירפה", `חו"ל`},
		"the lake house":     {`"lake house"`, "“lake house”", "„lake house“"},
		"👍🏽 👨‍👩‍👧":           {"👍", "👨‍👩‍👧"},
		"Işık’s ❤️":          {"isik's", "❤"},
		"100% a_b back\\up":  {"%", "_", `\`, "0% a_"},
		"'; DROP TABLE x;--": {"'; drop"},
	}
	for text := range queriesByText {
		family.Ben.SendText(family.GroupID, text)
	}

	for text, queries := range queriesByText {
		for _, query := range queries {
			require.Equal(t, []string{text}, findTexts(family.Cleo, query), query)
		}
	}
}

func TestSearchIgnoresPunctuationAfterAWord(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.SendText(family.GroupID, "who brings the cake today")

	for _, query := range []string{"cake?", "cake, today.", `"the cake!"`, "cake。"} {
		require.Equal(t, []string{"who brings the cake today"}, findTexts(family.Cleo, query), query)
	}
}

func TestSearchFindsPunctuationThatStandsAlone(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.SendText(family.GroupID, "cake")
	family.Ben.SendText(family.GroupID, "cake?!")

	require.Equal(t, []string{"cake?!"}, findTexts(family.Cleo, "?!"))
}

func TestSearchRequiresEveryWordInFull(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.SendText(family.GroupID, "abcx xbcd がき")

	for _, query := range []string{"abcd", "abcx missing", "a%x", "a_c", "かき", " ", "\u0301", "\x00"} {
		require.Empty(t, findTexts(family.Cleo, query), query)
	}
}

func TestSearchCoversOnlyTheCallersGroups(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.SendText(family.Ana.CreateGroup("Private"), "gift for Ben")
	family.Ana.SendText(family.GroupID, "gift for Cleo")

	require.Equal(t, []string{"gift for Cleo"}, findTexts(family.Ben, "gift"))
}

func TestSearchWithGroupIDCoversThatGroup(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ana.SendText(family.Ana.CreateGroup("Cousins", family.Ben), "cake one")
	family.Ana.SendText(family.GroupID, "cake two")

	page := apptest.Decode[api.SearchPage](requestSearch(family.Ben, url.Values{"query": {"cake"}, "groupId": {family.GroupID.String()}}), 200)

	require.Equal(t, []string{"cake two"}, apptest.ListTexts(page.Messages))
}

func TestSearchInGroupOfOthersIsNotFound(t *testing.T) {
	family := apptest.CreateFamily(t)

	requestSearch(family.Server.CreateAdmin("Dan"), url.Values{"query": {"a"}, "groupId": {family.GroupID.String()}}).
		RequireError(404, "not_found")
}

func TestSearchPagesNewestFirst(t *testing.T) {
	family := apptest.CreateFamily(t)
	for number := 1; number <= 3; number++ {
		family.Ben.SendText(family.GroupID, fmt.Sprint("cake ", number))
	}
	parameters := url.Values{"query": {"cake"}, "limit": {"2"}}

	first := apptest.Decode[api.SearchPage](requestSearch(family.Cleo, parameters), 200)
	parameters.Set("cursor", *first.NextCursor)
	second := apptest.Decode[api.SearchPage](requestSearch(family.Cleo, parameters), 200)

	require.Equal(t, []string{"cake 3", "cake 2"}, apptest.ListTexts(first.Messages))
	require.Equal(t, []string{"cake 1"}, apptest.ListTexts(second.Messages))
	require.Nil(t, second.NextCursor)
}

func TestSearchRefusesMalformedCursor(t *testing.T) {
	family := apptest.CreateFamily(t)

	requestSearch(family.Ben, url.Values{"query": {"a"}, "cursor": {"page-2"}}).RequireError(400, "invalid_request")
}

func TestSearchFindsMessageOlderThanTheRecentScan(t *testing.T) {
	family := apptest.CreateFamily(t)
	family.Ben.SendText(family.GroupID, "饺子 recipe")
	_, err := family.Server.Pool.Exec(t.Context(), `
		WITH incremented AS (UPDATE groups SET revision = 10001)
		INSERT INTO messages (id, group_id, sender_id, client_id, sequence, revision, kind, text, view_once, created_at)
		SELECT gen_random_uuid(), $1, $2, gen_random_uuid(), sequence, sequence, 'text', 'ok', false, $3
		FROM generate_series(2, 10001) AS sequence`, family.GroupID, family.Ana.UserID, apptest.StartTime.Add(time.Hour))
	require.NoError(t, err)

	for _, query := range []string{"子", "饺子", "ecip", "ecipe", "recipe 子"} {
		require.Equal(t, []string{"饺子 recipe"}, findTexts(family.Cleo, query), query)
	}
}

func TestDeletionErasesIndexedTextAtOnce(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "secret")
	family.Server.AdvanceClock(time.Minute)

	family.Ben.DeleteMessage(message)

	var documentCount int
	require.NoError(t, family.Server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM search_documents").Scan(&documentCount))
	require.Zero(t, documentCount)
	require.Empty(t, findTexts(family.Ben, "secret"))
}

func TestSearchFindsOnlyTheEditedText(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "apples")
	family.Server.AdvanceClock(time.Minute)

	family.Ben.EditMessage(message, "pears").RequireStatus(200)

	require.Empty(t, findTexts(family.Ben, "apples"))
	require.Equal(t, []string{"pears"}, findTexts(family.Ben, "pears"))
}

func TestReactionAndUnchangedEditKeepMessageFindable(t *testing.T) {
	family := apptest.CreateFamily(t)
	message := family.Ben.SendText(family.GroupID, "apples")
	family.Server.AdvanceClock(time.Minute)

	family.Cleo.SetReaction(message, "👍")
	family.Server.AdvanceClock(time.Minute)
	family.Ben.EditMessage(message, "apples").RequireStatus(200)

	require.Equal(t, []string{"apples"}, findTexts(family.Ben, "apples"))
}

func TestQueryIsNotLogged(t *testing.T) {
	family := apptest.CreateFamily(t)

	findTexts(family.Ben, "diagnosis")

	require.NotContains(t, family.Server.ReadLogs(), "diagnosis")
}
