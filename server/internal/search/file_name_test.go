package search_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
	"porchlight/server/internal/media/mediatest"
)

func sendDocument(family apptest.Family, fileName string, fields object) {
	request := family.Ben.NewUploadRequest(apptest.Upload{
		GroupID: family.GroupID, FileName: fileName, Content: bytes.NewReader(mediatest.NewPDF(1)),
	})
	family.Ben.SendMedia(apptest.Decode[api.Media](family.Ben.Send(request), 201), fields)
}

func TestSearchMatchesCaptionAndFileName(t *testing.T) {
	family := apptest.CreateFamily(t)

	sendDocument(family, "Рецепт 100% #2.pdf", object{"text": "For Sunday"})

	require.Equal(t, []string{"For Sunday"}, findTexts(family.Cleo, "рецеп"))
	require.Equal(t, []string{"For Sunday"}, findTexts(family.Cleo, "sunday"))
}

func TestSearchOmitsFileNameOfViewOnceMedia(t *testing.T) {
	family := apptest.CreateFamily(t)

	sendDocument(family, "diagnosis.pdf", object{"viewOnce": true})

	require.Empty(t, findTexts(family.Cleo, "diagnosis"))
}
